// Adds the Google Maps key, a build-time setting, to app.json. Without one, Android draws the bundled outlines.
export default ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
};
