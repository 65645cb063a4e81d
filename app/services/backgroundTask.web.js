// Browsers run no background tasks. A hidden tab goes on listening instead.
export const backgroundTask = { define() {}, isAvailable: async () => false, async start() {}, async stop() {} };
