export const coverPeriodsArt = `<svg viewBox="0 0 390 200">
  <circle cx="195" cy="78" r="48" fill="#E79E84" opacity="0.3"/>
  <circle cx="195" cy="78" r="34" fill="#F6AE6B"/>
  <path d="M128 64a20 20 0 0 0 0 40a0 20 0 0 0 0 -40Z" fill="#BB563A"/>
  <path d="M262 64a20 20 0 0 1 0 40a0 20 0 0 1 0 -40Z" fill="#BB563A"/>
  <path d="M80 82a16 16 0 0 0 0 32a8 16 0 0 1 0 -32Z" fill="#BB563A"/>
  <path d="M310 82a16 16 0 0 1 0 32a8 16 0 0 0 0 -32Z" fill="#BB563A"/>
  <path d="M0 146C60 120 110 160 195 140S330 124 390 146V200H0Z" fill="#E79E84"/>
  <path d="M0 178C80 192 120 152 200 166S320 186 390 162V200H0Z" fill="#BB563A"/>
  <path d="M222 152q22-5 46-4" fill="none" stroke="#FDE3C4" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const coverMentalHealthArt = `<svg viewBox="0 0 390 200">
  <circle cx="232" cy="68" r="38" fill="#F6AE6B"/>
  <path d="M0 136C100 126 280 126 390 136V200H0Z" fill="#ADA9E6"/>
  <ellipse cx="195" cy="164" rx="92" ry="16" fill="none" stroke="#FFFFFF" stroke-width="2" opacity="0.7"/>
  <ellipse cx="195" cy="166" rx="140" ry="27" fill="none" stroke="#FFFFFF" stroke-width="2" opacity="0.4"/>
  <ellipse cx="195" cy="150" rx="56" ry="19" fill="#6862B8"/>
  <ellipse cx="191" cy="118" rx="40" ry="15" fill="#FFFFFF" transform="rotate(-5 191 118)"/>
  <ellipse cx="195" cy="93" rx="27" ry="12" fill="#6862B8" transform="rotate(6 195 93)"/>
  <ellipse cx="191" cy="74" rx="15" ry="8" fill="#ADA9E6" transform="rotate(-8 191 74)"/>
  <path d="M34 204Q34 136.8 48 92" fill="none" stroke="#4A459A" stroke-width="2.1" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(34.9 170.6) rotate(-49) scale(0.42)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(36.5 150.9) rotate(58) scale(0.4)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(38.9 132.5) rotate(-43) scale(0.38)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(42 115.3) rotate(64) scale(0.36)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(47.7 92.9) rotate(17) scale(0.36)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <path d="M358 204Q358 162 348 134" fill="none" stroke="#4A459A" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(357.3 183.1) rotate(-56) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(355.7 166.9) rotate(44) scale(0.32)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(353.1 152.1) rotate(-64) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
  <g transform="translate(348.2 134.6) rotate(-19) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#6862B8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#4A459A"/></g>
</svg>`;

export const coverNutritionArt = `<svg viewBox="0 0 390 200">
  <path d="M0 168C110 152 280 152 390 168V200H0Z" fill="#E5C45C"/>
  <g transform="translate(186 112) rotate(-38) scale(0.84)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(196 112) rotate(-4) scale(0.92)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <g transform="translate(208 112) rotate(40) scale(0.8)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <circle cx="222" cy="98" r="25" fill="#F6AE6B"/>
  <circle cx="172" cy="102" r="19" fill="#BB563A"/>
  <circle cx="196" cy="106" r="13" fill="#FDE3C4"/>
  <path d="M123 108H267a72 68 0 0 1-144 0Z" fill="#A8821A"/>
  <path d="M143 126q8 24 32 32" fill="none" stroke="#E5C45C" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M50 176Q50 129.2 60 98" fill="none" stroke="#A8821A" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(50.7 152.7) rotate(-49) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#E5C45C"/><path d="M0 0C36-22 32-68 0-100Z" fill="#A8821A"/></g>
  <g transform="translate(52.3 134.7) rotate(59) scale(0.32)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#E5C45C"/><path d="M0 0C36-22 32-68 0-100Z" fill="#A8821A"/></g>
  <g transform="translate(54.9 118.1) rotate(-41) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#E5C45C"/><path d="M0 0C36-22 32-68 0-100Z" fill="#A8821A"/></g>
  <g transform="translate(59.8 98.6) rotate(18) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#E5C45C"/><path d="M0 0C36-22 32-68 0-100Z" fill="#A8821A"/></g>
  <circle cx="316" cy="160" r="17" fill="#F6AE6B"/>
  <g transform="translate(316 145) rotate(40) scale(0.2)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A6C47E"/><path d="M0 0C36-22 32-68 0-100Z" fill="#5F8638"/></g>
  <circle cx="346" cy="170" r="11" fill="#BB563A"/>
</svg>`;

export const coverExerciseArt = `<svg viewBox="0 0 390 200">
  <circle cx="226" cy="72" r="36" fill="#F6AE6B"/>
  <path d="M0 120C60 60 120 62 190 100S320 104 390 70V200H0Z" fill="#8AC4DB"/>
  <path d="M0 168C90 130 170 112 240 122S350 150 390 140V200H0Z" fill="#3484A4"/>
  <ellipse cx="222" cy="130" rx="9" ry="3" fill="#FDE3C4"/>
  <ellipse cx="202" cy="143" rx="13" ry="4.5" fill="#FDE3C4"/>
  <ellipse cx="184" cy="161" rx="18" ry="6" fill="#FDE3C4"/>
  <ellipse cx="196" cy="185" rx="25" ry="8" fill="#FDE3C4"/>
  <path d="M64 204Q64 153.6 74 120" fill="none" stroke="#CBEBE8" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(64.7 178.9) rotate(-49) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(65.8 164.2) rotate(58) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(67.5 150.4) rotate(-44) scale(0.31)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(69.7 137.5) rotate(63) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(73.8 120.7) rotate(16) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <path d="M334 204Q334 166.8 326 142" fill="none" stroke="#CBEBE8" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(333.5 185.5) rotate(-56) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(332.2 171.1) rotate(45) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(330.1 158) rotate(-63) scale(0.27)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
  <g transform="translate(326.2 142.5) rotate(-18) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FFFFFF"/><path d="M0 0C36-22 32-68 0-100Z" fill="#CBEBE8"/></g>
</svg>`;

export const coverSexEdArt = `<svg viewBox="0 0 390 200">
  <circle cx="195" cy="84" r="62" fill="#D79AB4" opacity="0.35"/>
  <path d="M0 160C80 140 130 176 210 170S330 140 390 152V200H0Z" fill="#D79AB4"/>
  <path d="M222 200Q214 140 166 104" fill="none" stroke="#A04A72" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M170 200Q180 136 224 96" fill="none" stroke="#A04A72" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(216 176) rotate(52) scale(0.44)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/></g>
  <g transform="translate(176 176) rotate(-56) scale(0.44)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/></g>
  <g transform="translate(167 105) rotate(-38) scale(0.56)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(167 105) rotate(-62) scale(0.53)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/></g>
  <g transform="translate(167 105) rotate(-14) scale(0.53)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/></g>
  <g transform="translate(223 97) rotate(34) scale(0.58)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/></g>
  <g transform="translate(223 97) rotate(10) scale(0.55)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(223 97) rotate(58) scale(0.55)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <path d="M48 200Q48 158 56 130" fill="none" stroke="#862F57" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(48.5 179.1) rotate(-49) scale(0.32)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(49.8 162.9) rotate(58) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(51.9 148.1) rotate(-42) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(55.8 130.6) rotate(16) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <path d="M346 200Q346 146 336 110" fill="none" stroke="#862F57" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(345.3 173.1) rotate(-55) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(344.2 157.4) rotate(47) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(342.5 142.5) rotate(-60) scale(0.31)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(340.3 128.7) rotate(41) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
  <g transform="translate(336.2 110.7) rotate(-15) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#A04A72"/><path d="M0 0C36-22 32-68 0-100Z" fill="#862F57"/></g>
</svg>`;
