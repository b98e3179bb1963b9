export const welcomeArt = `<svg viewBox="0 0 390 320">
  <circle cx="232" cy="122" r="112" fill="#23A2A4" opacity="0.22"/>
  <circle cx="232" cy="122" r="86" fill="#23A2A4" opacity="0.4"/>
  <circle cx="232" cy="122" r="60" fill="#F6AE6B"/>
  <path d="M0 132C60 100 120 116 190 150S320 150 390 120V320H0Z" fill="#8FD6D1"/>
  <path d="M0 196C90 150 170 160 240 172S340 190 390 170V320H0Z" fill="#23A2A4"/>
  <ellipse cx="232" cy="180" rx="10" ry="3" fill="#FDE3C4"/>
  <ellipse cx="212" cy="193" rx="14" ry="4.5" fill="#FDE3C4"/>
  <ellipse cx="186" cy="210" rx="19" ry="6" fill="#FDE3C4"/>
  <ellipse cx="178" cy="234" rx="25" ry="8.5" fill="#FDE3C4"/>
  <ellipse cx="204" cy="264" rx="33" ry="11" fill="#FDE3C4"/>
  <path d="M0 222C50 214 104 250 140 320H0Z" fill="#0E7476"/>
  <path d="M390 226C336 226 290 262 266 320H390Z" fill="#0E7476"/>
  <path d="M34 316Q34 187.6 60 102" fill="none" stroke="#073F42" stroke-width="3.1" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(35.8 252.1) rotate(-49) scale(0.62)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(37.6 226.8) rotate(57) scale(0.61)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(40 202.6) rotate(-45) scale(0.59)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(43.1 179.4) rotate(60) scale(0.57)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(46.7 157.2) rotate(-42) scale(0.55)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(51.1 136.1) rotate(65) scale(0.53)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(59.5 103.7) rotate(17) scale(0.53)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <path d="M88 320Q88 275.6 102 246" fill="none" stroke="#8FD6D1" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(88.9 297.9) rotate(-47) scale(0.38)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(92.9 272.8) rotate(65) scale(0.35)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(101.7 246.6) rotate(25) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <path d="M362 310Q362 220 346 160" fill="none" stroke="#073F42" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(360.9 265.2) rotate(-55) scale(0.5)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(359.5 244) rotate(47) scale(0.49)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(357.6 223.9) rotate(-58) scale(0.47)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(355.1 204.8) rotate(44) scale(0.45)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(352.1 186.8) rotate(-63) scale(0.43)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <g transform="translate(346.3 161.2) rotate(-15) scale(0.43)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#073F42"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0A5558"/></g>
  <path d="M316 320Q318 270 304 236" fill="none" stroke="#CBEBE8" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(316 296) rotate(-52) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(304 238) rotate(-16) scale(0.42)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FDE3C4"/></g>
  <g transform="translate(304 238) rotate(-40) scale(0.4)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(304 238) rotate(8) scale(0.4)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <path d="M0 300C90 276 170 312 260 306S360 292 390 286V320H0Z" fill="currentColor"/>
</svg>`;

export const bookedArt = `<svg viewBox="0 0 390 210">
  <circle cx="195" cy="106" r="96" fill="#23A2A4" opacity="0.22"/>
  <circle cx="195" cy="106" r="72" fill="#23A2A4" opacity="0.4"/>
  <circle cx="195" cy="106" r="48" fill="#F6AE6B"/>
  <path d="M175 106l14 14 27-29" fill="none" stroke="#3A1E05" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M0 160C70 132 130 166 200 166S330 134 390 150V210H0Z" fill="#23A2A4"/>
  <path d="M56 200Q56 135.2 72 92" fill="none" stroke="#8FD6D1" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(57.1 167.8) rotate(-48) scale(0.4)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(58.5 152.5) rotate(58) scale(0.39)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(60.4 138) rotate(-43) scale(0.37)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(62.9 124.3) rotate(64) scale(0.36)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(65.9 111.3) rotate(-37) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(71.7 92.9) rotate(20) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <path d="M340 200Q340 147.2 326 112" fill="none" stroke="#8FD6D1" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(339.1 173.7) rotate(-56) scale(0.36)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(337.5 158.3) rotate(45) scale(0.35)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(335.1 143.8) rotate(-63) scale(0.33)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(332 130.3) rotate(37) scale(0.31)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <g transform="translate(326.3 112.7) rotate(-21) scale(0.31)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#CBEBE8"/><path d="M0 0C36-22 32-68 0-100Z" fill="#8FD6D1"/></g>
  <path d="M296 204Q297 184 290 168" fill="none" stroke="#0A5558" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(290 170) rotate(-16) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#FDE3C4"/></g>
  <g transform="translate(290 170) rotate(-40) scale(0.27)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <g transform="translate(290 170) rotate(8) scale(0.27)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#F6AE6B"/></g>
  <path d="M0 192C70 178 140 200 220 200S340 184 390 188V210H0Z" fill="currentColor"/>
</svg>`;

export const emailCodeArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="150" cy="58" r="24" fill="#F6AE6B"/>
  <path d="M108 104Q108 72.8 104 52" fill="none" stroke="#0E7476" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(107.7 88.5) rotate(-54) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(107.1 76.4) rotate(48) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(106 65.4) rotate(-59) scale(0.27)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(104.1 52.4) rotate(-11) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <rect x="62" y="90" width="116" height="76" rx="10" fill="#0E7476"/>
  <path d="M66 92Q68 90 72 90H168Q172 90 174 92L126 132Q120 137 114 132Z" fill="#8FD6D1"/>
  <circle cx="120" cy="132" r="10" fill="#F6AE6B"/>
  <path d="M202 165Q202 141 206 125" fill="none" stroke="#23A2A4" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(202.3 153.1) rotate(-49) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(203.4 139.5) rotate(59) scale(0.22)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(205.9 125.3) rotate(14) scale(0.21)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <ellipse cx="38" cy="159" rx="14" ry="6" fill="#8FD6D1"/>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const waitingArt = `<svg viewBox="0 0 300 200">
  <circle cx="150" cy="92" r="88" fill="#23A2A4" opacity="0.12"/>
  <circle cx="150" cy="92" r="66" fill="#23A2A4" opacity="0.18"/>
  <circle cx="150" cy="84" r="42" fill="#F6AE6B"/>
  <ellipse cx="150" cy="160" rx="60" ry="10" fill="none" stroke="#8FD6D1" stroke-width="2" opacity="0.9"/>
  <ellipse cx="150" cy="162" rx="102" ry="21" fill="none" stroke="#23A2A4" stroke-width="2" opacity="0.7"/>
  <ellipse cx="150" cy="164" rx="144" ry="33" fill="none" stroke="#23A2A4" stroke-width="2" opacity="0.35"/>
  <g transform="translate(150 160) rotate(-72) scale(0.61)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/></g>
  <g transform="translate(150 160) rotate(72) scale(0.61)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/></g>
  <g transform="translate(150 160) rotate(-37) scale(0.72)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/></g>
  <g transform="translate(150 160) rotate(37) scale(0.72)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/></g>
  <g transform="translate(150 160) rotate(0) scale(0.78)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/></g>
</svg>`;

export const cameraOffArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="150" cy="54" r="22" fill="#F6AE6B"/>
  <rect x="66" y="96" width="86" height="70" rx="14" fill="#0E7476"/>
  <path d="M156 122L180 106Q185 104 185 110V152Q185 158 180 156L156 140Z" fill="#23A2A4"/>
  <path d="M89 124q20 20 40 0M109 135v9M95 131l-5 8M123 131l5 8" fill="none" stroke="#FDE3C4" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M42 165Q42 125.4 36 99" fill="none" stroke="#0E7476" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(41.6 145.3) rotate(-54) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(40.6 130) rotate(47) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(39.1 116) rotate(-60) scale(0.25)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(36.1 99.5) rotate(-13) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <ellipse cx="205" cy="159" rx="13" ry="6" fill="#8FD6D1"/>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const emptyAllClearArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="142" cy="62" r="26" fill="#F6AE6B"/>
  <ellipse cx="120" cy="149" rx="48" ry="16" fill="#0E7476"/>
  <ellipse cx="117" cy="121" rx="35" ry="13" fill="#23A2A4" transform="rotate(-5 117 121)"/>
  <ellipse cx="120" cy="99" rx="23" ry="10" fill="#8FD6D1" transform="rotate(6 120 99)"/>
  <path d="M44 165Q44 127.8 38 103" fill="none" stroke="#0E7476" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(43.6 146.5) rotate(-55) scale(0.28)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(42.6 132.1) rotate(47) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(41.1 119) rotate(-60) scale(0.25)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(38.1 103.5) rotate(-13) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const emptyOpeningsArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="124" cy="122" r="34" fill="#F6AE6B"/>
  <path d="M124 74V62M91 87l-8-9M157 87l8-9" fill="none" stroke="#F6AE6B" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M55 166V134C90 112 140 146 185 122V166Z" fill="#8FD6D1"/>
  <path d="M55 166V156C100 134 140 150 185 150V166Z" fill="#23A2A4"/>
  <path d="M44 165Q44 119.4 38 89" fill="none" stroke="#0E7476" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(43.6 142.3) rotate(-54) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(42.9 129) rotate(48) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(41.9 116.5) rotate(-58) scale(0.27)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(40.6 104.8) rotate(44) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(38.1 89.6) rotate(-11) scale(0.26)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <path d="M198 165Q198 142.2 202 127" fill="none" stroke="#23A2A4" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(198.3 153.7) rotate(-49) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(199.4 140.7) rotate(59) scale(0.22)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(201.9 127.3) rotate(15) scale(0.21)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const notLoadedArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="138" cy="66" r="27" fill="#F6AE6B"/>
  <path d="M88 108a16 16 0 0 1 1-32 24 24 0 0 1 46 2 15 15 0 0 1 8 30Z" fill="#8FD6D1"/>
  <path d="M55 166V156C100 134 140 150 185 150V166Z" fill="#23A2A4"/>
  <path d="M198 165Q198 142.2 202 127" fill="none" stroke="#23A2A4" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(198.3 153.7) rotate(-49) scale(0.24)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(199.4 140.7) rotate(59) scale(0.22)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <g transform="translate(201.9 127.3) rotate(15) scale(0.21)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#8FD6D1"/><path d="M0 0C36-22 32-68 0-100Z" fill="#23A2A4"/></g>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export const emptyRecordsArt = `<svg viewBox="0 0 240 172">
  <path d="M55 166V71a65 65 0 0 1 130 0V166Z" fill="#23A2A4" opacity="0.18"/>
  <circle cx="146" cy="60" r="22" fill="#F6AE6B"/>
  <path d="M118 126Q118 94.8 120 74" fill="none" stroke="#0E7476" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(118.1 110.5) rotate(-51) scale(0.34)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(118.5 98.4) rotate(54) scale(0.32)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(119 87.4) rotate(-49) scale(0.3)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <g transform="translate(120 74.4) rotate(5) scale(0.29)"><path d="M0 0C36-22 32-68 0-100C-32-68-36-22 0 0Z" fill="#23A2A4"/><path d="M0 0C36-22 32-68 0-100Z" fill="#0E7476"/></g>
  <path d="M84 122H154a35 44 0 0 1-70 0Z" fill="#F6AE6B"/>
  <ellipse cx="192" cy="158" rx="17" ry="7" fill="#8FD6D1"/>
  <ellipse cx="191" cy="146" rx="10" ry="5" fill="#23A2A4"/>
  <path d="M22 166H218" fill="none" stroke="#23A2A4" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
