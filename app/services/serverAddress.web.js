/** The server serves the browser build itself, so its API is on the page's own origin. */
export const builtInOrigin = () => window.location.origin;

export const developmentOrigin = builtInOrigin;
