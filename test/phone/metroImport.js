/** A Babel plugin. Jest cannot run `import()`, so it becomes what it is in a release bundle. */
module.exports = ({ template, types }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const helper = types.stringLiteral(require.resolve('./importAll'))
      call.replaceWith(template.expression.ast`require(${helper})(require(${call.node.arguments[0]}))`)
    },
  },
})
