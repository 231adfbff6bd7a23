import baseConfig from './valhallaConfig.json' with { type: 'json' };

/** Returns Valhalla's configuration, as JSON, for the tiles in `tileDirectory`. */
export function createValhallaConfig(tileDirectory: string): string {
  return JSON.stringify({
    ...baseConfig,
    mjolnir: { ...baseConfig.mjolnir, tile_dir: tileDirectory },
  });
}
