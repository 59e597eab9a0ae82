export { useFormatExpenseCategory } from './categories';
export * from './expenses-screen';
export * from './new-expense-screen';
