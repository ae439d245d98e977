import { createRequire } from 'node:module';
import { Router } from 'express';

const require = createRequire(import.meta.url);

const FONT_MODULES = {
  'regular.ttf': '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  'bold.ttf': '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
};

/** Serves the fonts of page.css under any prefix, because their URLs are relative to the page. */
export function createFontRouter() {
  const router = Router();
  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    router.get(`{/*prefix}/fonts/${fileName}`, (request, response) => {
      response.sendFile(require.resolve(moduleName), { maxAge: '1y', dotfiles: 'allow' });
    });
  }
  return router;
}
