// A phone's build has its files with it already.
export function startServiceWorker() {}
