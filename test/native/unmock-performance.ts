// React Native's preset sets this to `jest.fn(Date.now)`, which records every call. React calls it
// for each component that it renders.
performance.now = Date.now;
