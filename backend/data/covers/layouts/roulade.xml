<g>
  <include part="table"/>
  <include part="lined-board"/>
  <g transform="rotate(-12)">
    <rect x="-112" y="-78" width="228" height="82" rx="34" fill="#2b2118" fill-opacity=".17"/>
    <rect x="-114" y="-84" width="224" height="80" rx="34" fill="#e5ac58" stroke="#c9823a" stroke-width="4"/>
    <path d="M-76 -68l-10 46M-40 -68l-10 46M-4 -68l-10 46M32 -68l-10 46M68 -68l-10 46" stroke="#f7dca0" stroke-width="6"/>
  </g>
  <repeat at="-82 66; 2 54 60; 88 42 130">
    <circle cx="3" cy="4" r="41" fill="#2b2118" fill-opacity=".17"/>
    <circle r="39" fill="#f7dca0" stroke="#d79a48" stroke-width="5"/>
    <first>
      <path if-has="jam" d="M0 0C8 -6 0 -14 -8 -10C-22 0 -10 20 6 17C26 12 26 -16 10 -23C-12 -32 -32 -12 -27 10" stroke="{jam}" stroke-width="7"/>
      <g>
        <circle r="30" fill="{blend -12}"/>
        <scatter of="piece nut dried_fruit" form="cooked" coverage=".8" max-extent="10" shadow="none" area="circle 0 0 31"/>
      </g>
    </first>
  </repeat>
</g>
