// A browser runs nothing for a page that is closed.
export {};
