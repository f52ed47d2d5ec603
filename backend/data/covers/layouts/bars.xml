<g>
  <include part="table"/>
  <include part="lined-board"/>
  <repeat at="-88 -54 -5; 0 -56 2; 88 -56 -3; -86 48 3; 2 46 -4; 92 48 10">
    <rect x="-36" y="-36" width="79" height="88" rx="7" fill="#3a1d05" fill-opacity=".16"/>
    <rect x="-39" y="-40" width="78" height="87" rx="6" fill="{batter #c9823a 22 -14}"/>
    <first>
      <rect if-title="millionaire|nanaimo|tiffin|chocolate.*(bar|slice|square)|bark" if-has="chocolate cocoa" x="-39" y="-43" width="78" height="76" rx="6" fill="{chocolate +6}"/>
      <rect if-title="yogurt" x="-39" y="-43" width="78" height="76" rx="6" fill="#fbe6e4"/>
      <rect if-title="lemon bars" x="-39" y="-43" width="78" height="76" rx="6" fill="#fad84e"/>
      <g if-title="brittle|chikki|palanquetas|nut snack|kashata">
        <rect x="-39" y="-43" width="78" height="76" rx="6" fill="#cf8a32"/>
        <scatter of="nut seed" coverage=".6" max-extent="8" shadow="none" area="rect -38 -42 76 74"/>
      </g>
      <rect if-title="adzuki" x="-39" y="-43" width="78" height="90" rx="6" fill="#74302c"/>
      <rect if-has="jam" x="-39" y="-43" width="78" height="76" rx="6" fill="{jam}"/>
      <g>
        <rect x="-39" y="-43" width="78" height="76" rx="6" fill="{batter #d9993f 16}"/>
        <scatter of="oat grain" coverage=".6" coat="{batter} 50" area="rect -38 -42 76 74"/>
      </g>
    </first>
    <path d="M-28 -26l14 -5l9 5M4 18l12 -6l12 3" stroke="{batter +22}" stroke-width="2"/>
    <scatter if-title="lamington" shape="sesame" colour="#fffdf6" count="60" shadow="none" area="rect -38 -42 76 84"/>
    <scatter of="vegetable" form="cooked" count="9" max-extent="8" shadow="none" area="rect -36 -40 72 70"/>
    <include part="sprinkles" transform="translate(0 -5) scale(1.12)"/>
  </repeat>
</g>
