// A Babel plugin that gives Jest Metro's `require.context`, with which Root finds the routes.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [folder] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        require('expo-router/build/testing-library/require-context-ponyfill')
          .default(require('node:path').resolve(__dirname, ${folder}))`);
    },
  },
});
