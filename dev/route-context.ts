/** The app's routes. expo-router finds them by itself only when the project root is the repository root. */
export const routeContext = require.context('../src/app');
