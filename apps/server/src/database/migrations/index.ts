export * from './1799366400000-create-schema';
export * from './1799446000000-add-verdicts';
export * from './1799450000000-add-rolls';
