const globals = require('globals')
const { ENTRY_GLOBALS, ITERATOR_HELPERS, MISSING_METHODS, MISSING_STATICS, PHONE_GLOBALS } = require('./hermes')

const message = 'A phone lacks this: see test/phone/hermes.js.'
const present = [...PHONE_GLOBALS, ...ENTRY_GLOBALS]
const elsewhere = Object.keys({ ...globals.builtin, ...globals.browser, ...globals.node })

const iterator = '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!=Object]'
const helper = `[property.name=/^(${ITERATOR_HELPERS.join('|')})$/]`
const notText = 'JSXElement[openingElement.name.name!=Text]'

/** ESLint rules against what works in a browser and in Node, but not on a phone. */
module.exports = {
  'no-restricted-globals': [
    'error',
    {
      globals: elsewhere.filter((name) => !present.includes(name)).map((name) => ({ name, message })),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
    ...Object.values(MISSING_METHODS).flatMap((names) => names.map((property) => ({ property, message }))),
    { object: 'signal', property: 'reason', message },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: `MemberExpression${iterator}${helper}`, message },
    {
      selector: `${notText} > JSXText[value=/\\S|^ +$/], ${notText} > JSXExpressionContainer > Literal[value=type(string)]`,
      message: 'A phone lacks this: it draws words, and even a space, only inside a Text.',
    },
    { selector: 'Literal[regex.flags=/v/]', message },
  ],
}
