const WORD = /\p{L}{2}/u;
const SHOWN_ATTRIBUTE =
  /^(aria-label|alt|title|placeholder|eyebrow|empty|description|heading|label|hint|text|\w+(Text|Hint|Label))$/;

/** An ESLint rule for Angular templates: text that people read must come from the catalogues. */
export const literalText = {
  meta: { messages: { literal: 'Put “{{text}}” in the catalogues. See docs/languages.md.' } },
  create(context) {
    const check = (node, text) => {
      if (!WORD.test(text)) return;
      const loc = context.sourceCode.parserServices.convertNodeSourceSpanToLoc(node.sourceSpan);
      context.report({ loc, messageId: 'literal', data: { text: text.trim() } });
    };
    return {
      Text: (node) => check(node, node.value),
      BoundText: (node) => check(node, node.value.ast.strings?.join(' ') ?? ''),
      TextAttribute: (node) => SHOWN_ATTRIBUTE.test(node.name) && check(node, node.value),
    };
  },
};
