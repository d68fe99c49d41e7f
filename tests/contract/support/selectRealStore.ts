// A setup file of the Jest `store` project. Without it, the contract tests run against the fake.
process.env.TILLSIDE_CONTRACT_TARGET = 'real';
