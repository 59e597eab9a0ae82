export { useFormatExpenseCategory } from './categories';
export * from './expense-sheet';
export * from './expenses-screen';
export * from './new-expense-screen';
