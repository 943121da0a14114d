export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const API_PORT = Number(process.env.API_PORT ?? 8190);
