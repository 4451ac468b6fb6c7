export * from './1799366400000-create-schema';
