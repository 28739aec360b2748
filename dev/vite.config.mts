import { transformAsync } from "@babel/core"
import path from "node:path"
import { defineConfig, type Plugin } from "vite"

const projectRoot = path.resolve(import.meta.dirname, "..")
const port = Number(process.env.PREVIEW_PORT ?? 5173)
/** Set by `npm run dev` when it has started the server. */
const serverUrl = process.env.PREVIEW_SERVER_URL
/** One directory per port, so that several previews can run in one checkout. */
const workDirectory = path.join(projectRoot, "build/preview", String(port))

const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"]
// React Native libraries publish JSX in .js files.
const moduleTypes = { ".js": "jsx" } as const

/** Reanimated needs its Babel plugin on the app's own animation and gesture callbacks. */
function compileWorklets(): Plugin {
  return {
    name: "compile-worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|"worklet"/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ["typescript", "jsx"] },
          plugins: ["react-native-worklets/plugin"],
        })
        return { code: result?.code ?? source, map: result?.map }
      },
    },
  }
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(workDirectory, "cache"),
  clearScreen: false,
  plugins: [compileWorklets()],
  define: {
    __DEV__: true,
    global: "globalThis",
    "import.meta.env.HAS_SERVER": serverUrl !== undefined,
  },
  resolve: {
    extensions,
    alias: {
      "react-native": "react-native-web",
      "@": path.join(projectRoot, "app"),
      core: path.join(projectRoot, "core"),
    },
  },
  optimizeDeps: {
    exclude: ["@sqlite.org/sqlite-wasm"],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  server: {
    port,
    strictPort: true,
    proxy: serverUrl === undefined ? undefined : { "/v1": serverUrl },
  },

  // The acceptance tests load a bundle, which opens faster than a thousand modules.
  preview: { port, strictPort: true },
  build: {
    outDir: path.join(workDirectory, "bundle"),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
})
