import {
  getCenter,
  getPositions,
  type LonLat,
  type OsmFeature,
  type OsmTags,
} from './sourceFeatures';

// OPL writes a reserved character as its hexadecimal code between percent signs.
function escapeOplText(text: string) {
  return text.replace(/[\s,=@%]/g, (character) => `%${character.charCodeAt(0).toString(16)}%`);
}

function formatTags(tags: OsmTags) {
  return Object.entries(tags)
    .filter(([key]) => !key.startsWith('@'))
    .map(([key, value]) => `${escapeOplText(key)}=${escapeOplText(String(value))}`)
    .join(',');
}

/** Returns the named and addressed `features` in OPL, the line-based OpenStreetMap format. */
export function buildOsmExtract(features: OsmFeature[]): string {
  const nodeLines: string[] = [];
  const wayLines: string[] = [];

  function addNode([lon, lat]: LonLat, tags: OsmTags = {}) {
    const nodeId = `n${nodeLines.length + 1}`;
    nodeLines.push(`${nodeId} T${formatTags(tags)} x${lon.toFixed(7)} y${lat.toFixed(7)}\n`);
    return nodeId;
  }

  for (const { geometry, properties: tags } of features) {
    if (tags.name && geometry.type.endsWith('LineString')) {
      const nodeIds = getPositions(geometry).map((position) => addNode(position));
      wayLines.push(`w${wayLines.length + 1} T${formatTags(tags)} N${nodeIds.join(',')}\n`);
    } else if (tags.name || tags['addr:housenumber']) {
      addNode(getCenter(geometry), tags);
    }
  }
  return [...nodeLines, ...wayLines].join('');
}
