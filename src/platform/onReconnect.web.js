export const onReconnect = (listener) => window.addEventListener('online', () => listener());
