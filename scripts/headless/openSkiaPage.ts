import type { Browser, Page } from "@playwright/test";
import { build } from "esbuild";
import path from "node:path";

export async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    define: { global: "globalThis" },
    external: ["fs", "path", "react-native"],
    tsconfigRaw: {},
    plugins: [
      {
        name: "browser-skia",
        setup: ({ onResolve }) =>
          onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => ({
            path: path.join(__dirname, "browserSkia.ts"),
          })),
      },
    ],
  });
  return outputFiles[0].text;
}

/**
 * Opens a page that runs the module at `entryPath` with Skia on WebGL. The page
 * can fetch `files` by their paths. Playwright answers it, so no server runs.
 */
export async function openSkiaPage(
  browser: Browser,
  entryPath: string,
  files: Record<string, Buffer> = {},
): Promise<Page> {
  const page = await browser.newPage();
  await page.route("**", (route) =>
    route.fulfill({ body: files[new URL(route.request().url()).pathname] }),
  );
  await page.route("http://localhost/", (route) =>
    route.fulfill({ body: "<!doctype html>", contentType: "text/html" }),
  );
  await page.route("**/canvaskit.wasm", (route) =>
    route.fulfill({
      path: require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
    }),
  );
  await page.goto("http://localhost/");
  await page.addScriptTag({ content: await bundleScript(entryPath) });
  return page;
}
