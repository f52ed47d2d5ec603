<g>
  <include part="table"/>
  <include part="plate" main="{vessel}"/>
  <ellipse cx="4" cy="88" rx="98" ry="20" fill="#2b2118" fill-opacity=".14"/>
  <path d="M-94 54H94Q98 96 56 96H-56Q-98 96 -94 54" fill="#dc9c4c"/>
  <ellipse cy="56" rx="94" ry="12" fill="#f8dfa8"/>
  <first>
    <g if-title="burger|slider|pav|patty">
      <include if-has="leaf" part="leaf-frill" transform="translate(0 52)"/>
      <rect x="-101" y="6" width="202" height="48" rx="23" fill="{blend #8a4a22 55 -6}"/>
      <scatter of="pulse grain oat nut vegetable" limit="3" count="34" max-extent="6" coat="{blend #8a4a22 55} 45" area="rect -92 10 184 40"/>
      <path if-has="grated cheese" d="M-94 4H94L60 16L26 36L-20 16L-70 26z" fill="#fbc94a"/>
      <path if-has="yogurt" d="M-84 6Q-60 20 -40 8T6 10T50 8T86 6" stroke="#fff5d9" stroke-width="9"/>
      <repeat at="-44 -4 -2; 44 -4 2">
        <first>
          <rect if-food="tomato|ketchup|salsa" x="-50" y="-9" width="100" height="17" rx="8" fill="#e2402c"/>
          <rect x="-50" y="-9" width="100" height="17" rx="8" fill="{vegetable}"/>
        </first>
      </repeat>
      <path if-food="red-onion|red-cabbage" d="M-76 -14H-8M10 -14H78" stroke="#b25c9c" stroke-width="8"/>
      <rect x="-90" y="-26" width="180" height="14" fill="{sauce}"/>
      <include if-has="leaf herb" part="leaf-frill" transform="translate(0 -24)"/>
    </g>
    <include part="filling-layers" transform="translate(0 18) scale(1 1.4)"/>
  </first>
  <path d="M-98 -34C-98 -122 98 -122 98 -34Q98 -20 78 -20H-78Q-98 -20 -98 -34" fill="#dc9846"/>
  <path d="M-92 -42C-86 -116 84 -116 88 -46Q0 -28 -92 -42" fill="#eab060"/>
  <path d="M-68 -62Q-54 -84 -26 -88" stroke="#f7d596" stroke-width="7"/>
  <ellipse if-title="bagel" cy="-76" rx="22" ry="9" fill="#a8642c"/>
  <scatter shape="sesame" colour="#fff3d2" count="26" scale="1.6" area="ellipse 0 -64 74 30"/>
  <include part="props"/>
</g>
