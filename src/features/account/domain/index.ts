export { codeFormSchema, emailFormSchema, LOGIN_CODE_LENGTH, parseLoginCode } from './credentials';

export interface Account {
  id: string;
  email: string;
  token: string;
}
