const NUMBER_AND_UNIT = /(\d) (?=(?:L|m[Ll]|k?g|[mc]m|lb|po|psi|bar)(?:$|[\s,.;)]))/g
const EMAIL_BREAK_POSITION = /[._](?=.*@)|@/g

/** Replaces the space in `1 L` or `25 mm` with a no-break space. For display only. */
export const joinNumbersToUnits = (text: string): string =>
  text.replace(NUMBER_AND_UNIT, '$1\u00A0')

/** Adds a zero-width space after `@` and after each `.` or `_` before it. For display only. */
export const addEmailBreaks = (email: string): string =>
  email.replace(EMAIL_BREAK_POSITION, '$&\u200B')
