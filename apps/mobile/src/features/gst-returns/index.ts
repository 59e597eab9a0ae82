export * from './accountant/accountant-screen';
export * from './returns/gst-returns-screen';
