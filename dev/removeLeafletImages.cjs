// A PostCSS plugin. Expo prints a warning for each relative url() in leaflet.css. Those images belong to the
// layers control and the default marker, which the app does not use.
module.exports = {
  postcssPlugin: 'remove-leaflet-images',
  Declaration(declaration) {
    if (/^url\(images\/(layers|marker-icon)/.test(declaration.value)) declaration.remove();
  },
};
