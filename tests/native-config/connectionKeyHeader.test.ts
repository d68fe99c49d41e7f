import { readProjectFile } from './projectFiles';

const KEY_HEADER_PATTERN = /X-\w+-Key/;

test.each([
  'android/app/src/main/java/com/tillside/app/ConnectionKeyInterceptor.kt',
  'ios/Tillside/ConnectionKeyRequestHandler.m',
])('%s removes the header that the API client sends', filePath => {
  const [clientHeader] =
    readProjectFile('src/core/api/createApiClient.ts').match(KEY_HEADER_PATTERN) ?? [];

  expect(readProjectFile(filePath)).toContain(`"${clientHeader}"`);
});
