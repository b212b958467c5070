/** The materials of a roof and its sky, in the plan and in 3D. They are the same in both appearances. */
export const roofColors = {
  tiles: '#4D586F',
  wall: '#D5DBE6',
  frame: '#DCE6FA',
  panel: '#2563EB',
  panelShaded: '#121A2E',
  panelGrazed: '#1C409E',
  panelBright: '#2F7BFF',
  refused: '#EF4444',
  setback: '#FDBA8C',
  ground: '#17305A',
  shadow: '#0B1A36',
  sunPath: '#C9B27C',
  night: '#0A1628',
  daySky: ['#3A6099', '#1A2C50'],
  nightSky: ['#070F1F', '#0F1C38'],
} as const;
