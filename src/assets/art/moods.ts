export const mood1Art = `<svg viewBox="0 0 40 40">
  <path d="M12.5 29A9 9 0 0 1 27.5 29Z" fill="#EE9A4B"/>
  <path d="M5 30H35M13 35H27" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const mood2Art = `<svg viewBox="0 0 40 40">
  <path d="M11 29A9 9 0 0 1 29 29Z" fill="#EE9A4B"/>
  <path d="M5 30H35M13 35H27" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const mood3Art = `<svg viewBox="0 0 40 40">
  <path d="M12.5 29A9 9 0 1 1 27.5 29Z" fill="#EE9A4B"/>
  <path d="M5 30H35M13 35H27" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const mood4Art = `<svg viewBox="0 0 40 40">
  <circle cx="20" cy="20" r="9" fill="#EE9A4B"/>
  <path d="M10.4 12L7.7 9.7M20 7.5L20 4M29.6 12L32.3 9.7" fill="none" stroke="#EE9A4B" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M5 30H35M13 35H27" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const mood5Art = `<svg viewBox="0 0 40 40">
  <circle cx="20" cy="17" r="8" fill="#EE9A4B"/>
  <path d="M10 22.7L7 24.5M8.7 15L5.2 14.4M12.6 8.2L10.4 5.5M20 5.5L20 2M27.4 8.2L29.6 5.5M31.3 15L34.8 14.4M30 22.7L33 24.5" fill="none" stroke="#EE9A4B" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M5 30H35M13 35H27" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
