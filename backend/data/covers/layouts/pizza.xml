<g>
  <include part="table"/>
  <include part="round-shadow" transform="translate(4 8) scale(1.57)"/>
  <rect x="120" y="-19" width="90" height="38" rx="18" fill="#a9713f" transform="rotate(30)"/>
  <circle r="146" fill="#a9713f"/>
  <circle r="135" fill="#dfa254"/>
  <circle cx="-1" cy="-1" r="129" fill="#f0c67e"/>
  <ring shape="spot" colour="#a85f22" radius="124" count="17" angle="90" scale=".9" shadow="none"/>
  <first>
    <circle if-has="puree" r="113" fill="{puree}"/>
    <circle r="113" fill="{sauce}"/>
  </first>
  <scatter if-food="mozzarella|cheddar|cashews|ricotta|swiss" shape="flake" colour="#fdeebf" count="17" scale="2.4" shadow="none" area="circle 0 0 110"/>
  <scatter of="piece" coverage=".42" scale="1.1" area="circle 0 0 110"/>
  <include part="garnish"/>
  <include part="fried-egg"/>
  <path d="M-130 -30L130 30M-39 -127L39 127M91 -97L-91 97" stroke="#6b3312" stroke-opacity=".5" stroke-width="2.4"/>
</g>
