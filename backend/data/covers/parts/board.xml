<g>
  <include part="tray-shadow"/>
  <rect x="-154" y="-126" width="308" height="252" rx="24" fill="#a9713f"/>
  <rect x="-154" y="-126" width="308" height="247" rx="24" fill="#bd8650"/>
  <path d="M-140 -92Q-20 -102 138 -90M-120 -48Q20 -38 144 -52M-144 4Q-10 -6 120 6M-130 54Q20 64 144 50M-138 98Q0 90 110 102" stroke="#b07844" stroke-width="2.5"/>
</g>
