// Metro transformer that turns a Markdown file into a module exporting its text.
const { getDefaultConfig } = require('expo/metro-config');

const expoTransformer = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

module.exports = {
  ...expoTransformer,
  transform(input) {
    const isMarkdown = input.filename.endsWith('.md');
    const src = isMarkdown ? `module.exports = ${JSON.stringify(input.src)};` : input.src;
    return expoTransformer.transform({ ...input, src });
  },
};
