/** The server serves the browser build itself, so its API is on the page's own origin, except under `npm run dev`. */
export const builtInOrigin = () => process.env.EXPO_PUBLIC_API_URL || window.location.origin;

export const developmentOrigin = builtInOrigin;
