export type { Account } from './account';
export { codeFormSchema, emailFormSchema, LOGIN_CODE_LENGTH, parseLoginCode } from './credentials';
