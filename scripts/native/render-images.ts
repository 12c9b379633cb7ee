import { readdirSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { chromium } from '@playwright/test'

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../assets/images')

/** Renders each SVG in `IMAGE_DIRECTORY` to a PNG of the same name and dimensions. */
async function renderImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  })
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
    for (const fileName of readdirSync(IMAGE_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
      const svgPath = path.join(IMAGE_DIRECTORY, fileName)
      const pngPath = svgPath.replace(/\.svg$/, '.png')
      await page.goto(pathToFileURL(svgPath).href)
      await page.locator('svg').screenshot({ path: pngPath, omitBackground: true })
      console.log(`Rendered ${path.basename(pngPath)}`)
    }
  } finally {
    await browser.close()
  }
}

void renderImages()
