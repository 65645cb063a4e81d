/** The server serves the browser build itself, so its API is on the page's own origin. */
export const serverAddress = () => window.location.origin;
