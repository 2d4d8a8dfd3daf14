// Expo's preset; Paper's plugin keeps the components that the app does not import out of releases.
module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
