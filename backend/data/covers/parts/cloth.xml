<g>
  <rect x="-130" y="-120" width="260" height="240" rx="6" fill="{cloth}"/>
  <random>
    <path d="M-129 -98H129M-129 -87H129" stroke="{cloth +60}" stroke-width="4" stroke-linecap="butt"/>
    <path d="M-130 -95H130M-130 -55H130M-130 -15H130M-130 25H130M-130 65H130M105 -120V120M65 -120V120M25 -120V120M-15 -120V120M-55 -120V120M-95 -120V120" stroke="{cloth +40}" stroke-width="3" stroke-linecap="butt"/>
    <rect x="-119" y="-109" width="238" height="218" rx="3" stroke="{cloth +70}" stroke-width="2.5" stroke-dasharray="7 7"/>
  </random>
</g>
