it("runs in the project's time zone", () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(globalThis.expectedTimeZone);
});
