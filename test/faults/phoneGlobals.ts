// React Navigation needs React Native. Here there is one screen, and it is always in front.
jest.doMock('@react-navigation/native', () => ({ useIsFocused: () => true }))

// As in React Native. Without it react-query takes this for a web server, and never polls.
globalThis.window = globalThis
