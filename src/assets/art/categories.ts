export const categoryGynecologyArt = `<svg viewBox="0 0 120 120">
  <circle cx="60" cy="42" r="31" fill="#F6AE6B"/>
  <path d="M60 80V114" fill="none" stroke="#80549A" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(60 114) rotate(-64) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#BD9BD0"/><path d="M0 0C36-22 32-68 0-100Z" fill="#80549A"/></g>
  <g transform="translate(60 114) rotate(64) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#80549A"/><path d="M0 0C36-22 32-68 0-100Z" fill="#BD9BD0"/></g>
  <g transform="translate(60 84) rotate(-72) scale(0.47)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#80549A"/></g>
  <g transform="translate(60 84) rotate(72) scale(0.47)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#80549A"/></g>
  <g transform="translate(60 84) rotate(-37) scale(0.55)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#BD9BD0"/></g>
  <g transform="translate(60 84) rotate(37) scale(0.55)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#BD9BD0"/></g>
  <g transform="translate(60 84) rotate(0) scale(0.6)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#80549A"/></g>
</svg>`;

export const categoryMentalHealthArt = `<svg viewBox="0 0 120 120">
  <circle cx="76" cy="42" r="31" fill="#F6AE6B"/>
  <ellipse cx="58" cy="99" rx="44" ry="15" fill="#5470B8"/>
  <ellipse cx="55" cy="73" rx="32" ry="12.5" fill="#9DB2E6" transform="rotate(-5 55 73)"/>
  <ellipse cx="58" cy="52" rx="21" ry="10" fill="#5470B8" transform="rotate(6 58 52)"/>
  <ellipse cx="55" cy="36" rx="12" ry="7" fill="#9DB2E6" transform="rotate(-8 55 36)"/>
</svg>`;

export const categoryHealthyLivingArt = `<svg viewBox="0 0 120 120">
  <circle cx="44" cy="42" r="31" fill="#F6AE6B"/>
  <path d="M10 114C22 86 98 86 110 114Z" fill="#A6C47E"/>
  <path d="M62 104Q62 66.8 70 42" fill="none" stroke="#5F8638" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(62.5 85.5) rotate(-48) scale(0.38)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(63.4 74.6) rotate(58) scale(0.37)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(64.8 64.4) rotate(-43) scale(0.35)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(66.6 54.9) rotate(64) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(69.8 42.5) rotate(18) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
</svg>`;
