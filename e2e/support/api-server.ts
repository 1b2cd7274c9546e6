export const API_PORT = Number(process.env.E2E_API_PORT ?? 8791);

// SCAFFOLD
export const API_SERVERS: { command: string; port: number }[] = [];
