// The base map's colours: muted, so that routes and markers stand out.
export interface MapPalette {
  land: string;
  builtUpArea: string;
  park: string;
  water: string;
  waterLabel: string;
  street: string;
  streetOutline: string;
  motorway: string;
  motorwayOutline: string;
  rail: string;
  label: string;
}

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    land: '#E6EFE1',
    builtUpArea: '#F1F1EF',
    park: '#D5E8CF',
    water: '#B3D7F5',
    waterLabel: '#3F74A6',
    street: '#FFFFFF',
    streetOutline: '#DADCE0',
    motorway: '#FCE9B8',
    motorwayOutline: '#E9CE8C',
    rail: '#C3C6CC',
    label: '#666B73',
  },
  dark: {
    land: '#1B2421',
    builtUpArea: '#23262B',
    park: '#1E2F27',
    water: '#16324F',
    waterLabel: '#7FA9D1',
    street: '#3D424A',
    streetOutline: '#1C1E22',
    motorway: '#5A5648',
    motorwayOutline: '#1C1E22',
    rail: '#484C54',
    label: '#A0A5AD',
  },
};
