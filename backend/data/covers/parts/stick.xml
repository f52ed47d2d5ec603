<!-- 21 wide and 193 high. -->
<g>
  <path d="M3 -82V90" stroke="#2b2118" stroke-opacity=".15" stroke-width="22"/>
  <first>
    <path if-has="protein" d="M0 -86V86" stroke="#a8452a" stroke-width="21"/>
    <path d="M0 -86V86" stroke="{batter #e0a045 65}" stroke-width="21"/>
  </first>
  <first>
    <path if-title="churros" d="M-5 -88V88M4 -88V88" stroke="#b9722a" stroke-width="2.5"/>
    <path d="M-8 -60l16 -12M-8 -26l16 -12M-8 8l16 -12M-8 42l16 -12M-8 76l16 -12" stroke="#8a4a1c" stroke-opacity=".35" stroke-width="3"/>
  </first>
  <scatter if-has="seed sugar grated" shape="sesame" colour="#fff3d2" count="14" scale=".8" shadow="none" area="rect -9 -86 18 172"/>
</g>
