export const logoMarkArt = `<svg viewBox="0 0 64 64">
  <path d="M17 32a15 15 0 0 1 30 0Z" fill="#EE9A4B"/>
  <g transform="translate(15 27.8) rotate(-76) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#EE9A4B"/></g>
  <g transform="translate(21.2 18.2) rotate(-38) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#EE9A4B"/></g>
  <g transform="translate(32 14.5) rotate(0) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#EE9A4B"/></g>
  <g transform="translate(42.8 18.2) rotate(38) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#EE9A4B"/></g>
  <g transform="translate(49 27.8) rotate(76) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#EE9A4B"/></g>
  <ellipse cx="37" cy="37.5" rx="6.5" ry="2.5" fill="#0E7476"/>
  <ellipse cx="26" cy="45.5" rx="10" ry="3.6" fill="#0E7476"/>
  <ellipse cx="36" cy="56.5" rx="15" ry="5.2" fill="#0E7476"/>
</svg>`;

export const logoMarkOnTealArt = `<svg viewBox="0 0 64 64">
  <path d="M17 32a15 15 0 0 1 30 0Z" fill="#F6AE6B"/>
  <g transform="translate(15 27.8) rotate(-76) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(21.2 18.2) rotate(-38) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(32 14.5) rotate(0) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(42.8 18.2) rotate(38) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(49 27.8) rotate(76) scale(0.14)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <ellipse cx="37" cy="37.5" rx="6.5" ry="2.5" fill="#FFFFFF"/>
  <ellipse cx="26" cy="45.5" rx="10" ry="3.6" fill="#FFFFFF"/>
  <ellipse cx="36" cy="56.5" rx="15" ry="5.2" fill="#FFFFFF"/>
</svg>`;

export const bandHillsArt = `<svg viewBox="0 0 390 96">
  <circle cx="318" cy="58" r="27" fill="#F6AE6B"/>
  <path d="M110 96C190 92 226 56 280 60S356 72 390 52V96Z" fill="#23A2A4"/>
  <path d="M366 92Q366 62 360 42" fill="none" stroke="#8FD6D1" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(365.6 77.1) rotate(-55) scale(0.25)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(364.6 65.5) rotate(45) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(363.1 54.9) rotate(-62) scale(0.22)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(360.1 42.4) rotate(-16) scale(0.21)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <path d="M0 82C70 70 140 88 220 88S340 74 390 78V96H0Z" fill="currentColor"/>
</svg>`;

export const bandHomeArt = `<svg viewBox="0 0 390 170">
  <circle cx="326" cy="66" r="27" fill="#F6AE6B"/>
  <path d="M362 84Q362 57.6 364 40" fill="none" stroke="#8FD6D1" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(362.1 70.9) rotate(-51) scale(0.22)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(362.5 60.7) rotate(54) scale(0.21)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(363 51.4) rotate(-48) scale(0.19)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(364 40.4) rotate(6) scale(0.19)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <path d="M0 112C90 80 250 120 390 76V170H0Z" fill="#23A2A4"/>
  <path d="M0 156C70 144 140 162 220 162S340 140 390 140V170H0Z" fill="currentColor"/>
</svg>`;

export const bandSunArt = `<svg viewBox="0 0 110 60">
  <path d="M17 60a27 27 0 0 1 54 0Z" fill="#F6AE6B"/>
  <path d="M84 66Q84 45.6 87 32" fill="none" stroke="#8FD6D1" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(84.2 55.9) rotate(-50) scale(0.2)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(84.7 48) rotate(57) scale(0.19)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(85.5 40.8) rotate(-44) scale(0.18)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(86.9 32.3) rotate(12) scale(0.17)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
</svg>`;
