import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data')

export const getVenvExecutable = (name: string): string =>
  path.join(ROOT_DIRECTORY, 'backend/.venv/bin', name)
