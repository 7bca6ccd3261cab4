import type { Rig } from './rig.ts';

const GERMAN_TEXTS: Record<string, string> = {
  Tot: 'Ges',
  'Camera not connected': 'Kamera nicht verbunden',
  'Mount not connected': 'Montierung nicht verbunden',
  'Rotator not connected': 'Rotator nicht verbunden',
  'Cool Camera': 'Kamera kühlen',
  'Warm Camera': 'Kamera aufwärmen',
  'Park Scope': 'Teleskop parken',
  'Unpark Scope': 'Teleskop entparken',
  'Set Tracking': 'Nachführung einstellen',
  'Slew and center': 'Schwenken und zentrieren',
  'Slew, center and rotate': 'Schwenken, zentrieren und rotieren',
  'Run Autofocus': 'Autofokus ausführen',
  'Start Guiding': 'Guiding starten',
  'Stop Guiding': 'Guiding stoppen',
  'Switch Filter': 'Filter wechseln',
  'Take Exposure': 'Aufnahme machen',
  'Open Flat Panel Cover': 'Flatpanel öffnen',
  'Close Flat Panel Cover': 'Flatpanel schließen',
  'Wait for Time': 'Auf Uhrzeit warten',
  'Wait for Altitude': 'Auf Höhe warten',
  'Loop For Iterations': 'Schleife für Wiederholungen',
  'Loop Until Time': 'Schleife bis Uhrzeit',
  'Meridian Flip': 'Meridianumschlag',
};

/** Returns `text` in the UI language of the rig. */
export function localizeText(rig: Rig, text: string): string {
  return rig.settings.locale === 'de' ? (GERMAN_TEXTS[text] ?? text) : text;
}

export function localizeNumber(rig: Rig, value: number): string {
  return value.toLocaleString(rig.settings.locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
}
