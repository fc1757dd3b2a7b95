/** Set by `npm run dev` and by the Playwright configuration. */
export const apiUrl = import.meta.env.VITE_API_URL as string;
