export * from './generated/client';
export * from './http';
