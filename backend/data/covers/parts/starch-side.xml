<!-- Rice or mash in the left half of a bowl. -->
<g>
  <path d="M-16 -117A118 118 0 0 0 -16 117C12 60 -18 -40 -16 -117" fill="#3a1d05" fill-opacity=".16" transform="translate(5 0)"/>
  <first>
    <g if-has="grain">
      <path d="M-16 -117A118 118 0 0 0 -16 117C12 60 -18 -40 -16 -117" fill="{grain #c9a768 26}"/>
      <scatter of="grain" limit="1" count="300" scale="1.3" shadow="none" area="polygon -12 -120 2 50 -10 120 -58 106 -96 74 -119 26 -119 -26 -96 -74 -58 -106"/>
    </g>
    <g>
      <path d="M-16 -117A118 118 0 0 0 -16 117C12 60 -18 -40 -16 -117" fill="{mash +25}"/>
      <path d="M-36 -88Q-84 -66 -94 -14M-34 -54Q-70 -34 -66 10Q-60 34 -38 24Q-26 8 -42 -8M-96 22Q-82 72 -34 88M-58 52Q-40 64 -22 54" stroke="{mash -6}" stroke-width="5"/>
    </g>
  </first>
</g>
