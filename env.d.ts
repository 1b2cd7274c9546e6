declare namespace NodeJS {
  // Expo's declaration types every variable as `any`.
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
