export const PREVIEW_PORT = 8091;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const API_PORT = 8093;
