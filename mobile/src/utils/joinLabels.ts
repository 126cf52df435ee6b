/** Joins the non-empty labels with a middle dot. */
export const joinLabels = (labels: (string | null | undefined | false)[]): string =>
  labels.filter(Boolean).join(' · ')
