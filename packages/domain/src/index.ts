export * from './vocabulary.ts';
export * from './socket-protocol.ts';
