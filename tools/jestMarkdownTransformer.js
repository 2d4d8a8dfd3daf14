// Jest transformer that turns a Markdown file into a module exporting its text.
module.exports = {
  process: (sourceText) => ({ code: `module.exports = ${JSON.stringify(sourceText)};` }),
};
